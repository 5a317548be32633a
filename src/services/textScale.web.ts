const USUAL_PX = 16;

const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

/** The browser's font size setting, where 1 is the usual. */
export const useTextScale = () => scale;
