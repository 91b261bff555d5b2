import { router, useNavigation } from 'expo-router';

export interface Navigate {
  open(path: string): void;
  /** A screen that a link opened has nothing behind it, and leads to the Library. */
  back(): void;
}

/** Only the screen in front navigates, so a double tap moves one step. */
export function useNavigate(): Navigate {
  const navigation = useNavigation();
  return {
    open(path) {
      if (navigation.isFocused()) router.push(path);
    },
    back() {
      if (!navigation.isFocused()) return;
      if (navigation.canGoBack()) navigation.goBack();
      else router.replace('/');
    },
  };
}
