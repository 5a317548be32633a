import { Navigation } from './src/navigation/Navigation';
import { CrashGuard } from './src/views/shell/CrashGuard';
import { Frame } from './src/views/shell/Frame';
import { StoreGate } from './src/views/shell/StoreGate';

export default function App() {
  return (
    <Frame>
      <StoreGate>
        <CrashGuard>
          <Navigation />
        </CrashGuard>
      </StoreGate>
    </Frame>
  );
}
