import { useNavigation } from 'expo-router';

/** Returns a function that navigates after a request, unless the screen was left in the meantime. */
export function useFocusedNavigation(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
