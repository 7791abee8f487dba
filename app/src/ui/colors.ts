export const LIGHT_COLORS = {
  background: '#F6F1E4',
  surface: '#FFFDF7',
  surfacePressed: '#ECE5D2',
  border: '#E0D8C2',
  borderStrong: '#857F69',
  text: '#27301F',
  textMuted: '#565F4C',
  primary: '#41622C',
  primarySoft: '#E1E9CD',
  onPrimary: '#FFFDF7',
  warning: '#734900',
  warningSoft: '#F8E7BC',
  danger: '#A3341F',
  dangerSoft: '#F9E3DA',
  backdrop: '#171B1399',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  background: '#171B13',
  surface: '#22281C',
  surfacePressed: '#2E3626',
  border: '#363E2C',
  borderStrong: '#7F8870',
  text: '#F0EDDF',
  textMuted: '#B3B9A3',
  primary: '#B5D48C',
  primarySoft: '#33421F',
  onPrimary: '#1A2410',
  warning: '#F0C975',
  warningSoft: '#3F3314',
  danger: '#F4A593',
  dangerSoft: '#47241C',
  backdrop: '#000000B3',
};

/** For people and chart series. Each has AA contrast with `onPrimary`, and as text on `surface`. */
export const LIGHT_ACCENTS = ['#A8452A', '#2F6690', '#7A4B94', '#1F6F63', '#8A5A00', '#A23B62', '#4E5BA6', '#56682A'];
export const DARK_ACCENTS = ['#F0A58C', '#94C4E8', '#CFAAE4', '#86D2C3', '#E6BE70', '#F0A3C0', '#AEB8F2', '#BFD08A'];
