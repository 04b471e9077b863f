const ACTION_BLUE = '#2563eb';

// On Android's adaptive canvas: 108 units wide, of which a launcher shows the middle 72,
// and never crops a circle of 66. The slip has a torn top edge and a speech bubble's tail.
const SLIP = [
  'M37 32 l5.667 3.4 l5.666 -3.4 l5.667 3.4 l5.667 -3.4 l5.666 3.4 l5.667 -3.4',
  'V65.5 a4.5 4.5 0 0 1 -4.5 4.5 H52.5 L42.5 78.5 V70 H41.5 a4.5 4.5 0 0 1 -4.5 -4.5 Z',
].join(' ');
const TICK = 'M45 53 l6.3 6.3 L63.3 46';

// The tick is a hole, so the same drawing serves Android's one-color themed icon.
const MARK = `
  <mask id="tick" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
    <rect width="108" height="108" fill="white"/>
    <path d="${TICK}" fill="none" stroke="black" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="${SLIP}" mask="url(#tick)" fill="white" stroke="white" stroke-width="2" stroke-linejoin="round"/>`;

function svg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
}

function onBlue(cornerRadius: number): string {
  return svg(
    '18 18 72 72',
    `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${ACTION_BLUE}"/>${MARK}`,
  );
}

export const ARTWORK = {
  square: onBlue(0),
  rounded: onBlue(16),
  foreground: svg('0 0 108 108', MARK),
};
