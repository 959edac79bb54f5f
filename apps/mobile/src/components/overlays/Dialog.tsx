import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { Scrim } from '../Scrim';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';
import { useBackButton } from '../use-back-button';
import type { OpenDialog } from './overlay-store';

export function Dialog({ title, message, buttons, onDismiss }: OpenDialog): ReactNode {
  useBackButton(onDismiss);
  useAnnouncement(title);

  return (
    <View
      testID="dialog"
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      collapsable={false}
      className="absolute inset-0 items-center justify-center px-lg py-16"
    >
      <Scrim onPress={onDismiss} />
      <View className="w-full max-w-dialog shrink rounded-sheet border border-line bg-panel">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-sm p-lg">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          <View className="gap-sm pt-md">
            {buttons.map((button) => (
              <Button key={button.label} {...button} />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
