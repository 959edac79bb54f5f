import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useUser } from '../../account/use-user';
import { goBack } from '../../components/go-back';
import { readNextPath } from './next-path';
import { SignIn } from './SignIn';

export function SignInScreen(): ReactNode {
  const nextPath = readNextPath(useLocalSearchParams().next);
  const isSignedIn = useUser() !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo(nextPath);
    }, [isSignedIn, nextPath])
  );

  return <SignIn onLeave={goBack} />;
}
