/** SVG path data of the emblem, in a view box of 280 x 180. The app icons are drawn from it too. */
export const GATE_PATHS = {
  hedge: 'M8 172a40 40 0 0 1 14-66 44 44 0 0 1 50-32 68 68 0 0 1 136 0 42 42 0 0 1 48 36 38 38 0 0 1 16 62z',
  gate: 'M94 172V80a46 46 0 0 1 92 0v92z',
  planks: 'M117 44v128M163 44v128M140 36v50M140 140v32',
  keyhole: 'M140 95a11 11 0 0 1 5 20.8l3 15.2h-16l3-15.2A11 11 0 0 1 140 95z',
  ground: 'M3 169h274a3 3 0 0 1 0 6H3a3 3 0 0 1 0-6z',
};

export const FLOWERS = [
  { x: 36, y: 128, colorIndex: 0 },
  { x: 62, y: 104, colorIndex: 4 },
  { x: 74, y: 146, colorIndex: 2 },
  { x: 208, y: 140, colorIndex: 5 },
  { x: 224, y: 110, colorIndex: 1 },
  { x: 250, y: 142, colorIndex: 4 },
];
