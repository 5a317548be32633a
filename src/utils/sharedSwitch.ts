/**
 * Lets several holders share one switch. The result turns it on, and returns
 * a function that lets go; the switch goes off when the last holder does.
 */
export function sharedSwitch(set: (on: boolean) => void) {
  let holders = 0;
  return () => {
    if (holders++ === 0) {
      set(true);
    }
    return () => {
      if (--holders === 0) {
        set(false);
      }
    };
  };
}
