/** The arc between two dots, shared by `Logo` and the script that draws the app icons. */
export const LOGO_MARK = {
  width: 32,
  height: 16,
  arcPath: 'M4 12Q16 -8 28 12',
  arcWidth: 2.6,
  dotsPath: 'M4 12h0.01M28 12h0.01',
  dotDiameter: 7.2,
};
