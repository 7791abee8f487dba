import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';

/** Also true after a failure, in which case the system font is used. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({ 'Nunito-Medium': Nunito_500Medium, 'Nunito-ExtraBold': Nunito_800ExtraBold });
  return isLoaded || error !== null;
}
