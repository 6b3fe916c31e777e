import { useRouter, type Href } from 'expo-router';

/** Returns a factory of press handlers that open `href`, as in `onPress={linkTo('/clients')}`. */
export function useLinkTo(): (href: Href) => () => void {
  const router = useRouter();
  // Unlike push, navigate opens no second copy of the screen after a double tap.
  return (href) => () => {
    router.navigate(href);
  };
}
