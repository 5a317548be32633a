import { Text as NativeText, type TextProps } from 'react-native';
import { useTextScale } from '../../services/textScale';
import { type Color, typeScale, useColors } from '../theme';

type Variant = keyof typeof typeScale;

/** Sizes are scaled here, so that a phone and a browser lay out alike. */
export function useTypeStyle(variant: Variant) {
  const { size, leading, weight, growth } = typeScale[variant];
  const fontSize = size * Math.min(useTextScale(), growth);
  return {
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    fontWeight: weight,
  };
}

type Props = TextProps & { variant?: Variant; color?: Color; center?: boolean };

export function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...rest
}: Props) {
  const look = {
    ...useTypeStyle(variant),
    color: useColors()[color],
    textAlign: center ? ('center' as const) : undefined,
    maxWidth: '100%' as const,
  };
  return (
    <NativeText allowFontScaling={false} style={[look, style]} {...rest} />
  );
}
