import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from './action-bar';
import type { Action } from './button';
import { Card } from './card';
import { Pressable } from './pressable';
import { Text } from './text';
import { radius, spacing, useColors } from './theme';
import { useReducedMotion } from './use-reduced-motion';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** The last action is the main one. */
  actions: Action[];
  /** Called for Android back and for a tap outside the dialog. */
  onCancel: () => void;
}

export function Dialog({
  isVisible,
  title,
  message,
  actions,
  onCancel,
}: DialogProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <View>
            <ActionBar actions={actions} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: spacing.sm,
    borderRadius: radius.dialog,
  },
  texts: { gap: spacing.sm, padding: spacing.sm },
});
