import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../../runtime/use-runtime';

export function Picture({ path }: { path: string }): ReactNode {
  const { apiUrl } = useRuntime().services;
  return (
    <View aria-hidden className="h-16 w-16 overflow-hidden rounded-field bg-well">
      <Image source={apiUrl + path} recyclingKey={path} style={{ flex: 1 }} />
    </View>
  );
}
