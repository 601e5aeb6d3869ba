/** The button colours that Apple's and Google's branding guidelines prescribe for each theme. */
export const SIGN_IN_COLORS = {
  apple: {
    light: { backgroundColor: '#000000', borderColor: '#000000', color: '#FFFFFF' },
    dark: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', color: '#000000' },
  },
  google: {
    light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
    dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
  },
};
