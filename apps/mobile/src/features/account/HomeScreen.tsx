import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';
import { LibraryScreen } from '../library/LibraryScreen';
import { SignIn } from './SignIn';

/** The Library, which on a fresh install comes after Sign-in, unless a link opened the app. */
export function HomeScreen(): ReactNode {
  const { seen } = useStore(useRuntime().welcome);
  const [isFirstScreen] = useState(useIsFocused());
  return isFirstScreen && !seen ? <SignIn /> : <LibraryScreen />;
}
