import { useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StatusBar, StyleSheet, Text, View } from 'react-native';

import { useRuntime } from '@/hooks/use-runtime';

import type { FakeServices } from './fakes/fake-services';
import { runScenario, SCENARIO_GROUPS } from './scenarios/run-scenario';

/** Returns a wrapper that labels the app as simulated, and opens the scenario list on a tap. */
export function createScenarioControl(fakes: FakeServices): ComponentType<PropsWithChildren> {
  return function BoundScenarioControl({ children }) {
    return <ScenarioControl fakes={fakes}>{children}</ScenarioControl>;
  };
}

function ScenarioControl({
  fakes,
  children,
}: PropsWithChildren<{ fakes: FakeServices }>): ReactElement {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);

  function selectScenario(name: string): void {
    setIsOpen(false);
    void runScenario(name, { fakes, runtime });
  }

  return (
    <View style={styles.root}>
      {children}
      <Pressable role="button" hitSlop={12} style={styles.badge} onPress={() => setIsOpen(true)}>
        <Text style={styles.badgeText}>Simulated tunnel</Text>
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Pressable aria-label="Close" style={styles.backdrop} onPress={() => setIsOpen(false)} />
        <ScenarioList onSelect={selectScenario} />
      </Modal>
    </View>
  );
}

function ScenarioList({ onSelect }: { onSelect: (name: string) => void }): ReactElement {
  return (
    <ScrollView style={styles.sheet} contentContainerStyle={styles.sheetContent}>
      <Text style={styles.title}>Scenarios</Text>
      <Text style={styles.caption}>The tunnel is simulated. No traffic is protected.</Text>
      {SCENARIO_GROUPS.map((group) => (
        <View key={group.title} style={styles.group}>
          <Text style={styles.caption}>{group.title}</Text>
          <View style={styles.chips}>
            {Object.keys(group.scenarios).map((name) => (
              <Pressable
                key={name}
                role="button"
                style={styles.chip}
                onPress={() => onSelect(name)}
              >
                <Text style={styles.chipText}>{name}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

// Fixed colors, so that the control never reads as a part of the app.
const styles = StyleSheet.create({
  root: { flex: 1 },
  badge: {
    position: 'absolute',
    top: StatusBar.currentHeight ?? 0,
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#3A3F55',
  },
  badgeText: { color: '#FFFFFF', fontSize: 10, fontWeight: '500' },
  backdrop: { height: '20%', backgroundColor: '#00000099' },
  sheet: { backgroundColor: '#1C1F2B' },
  sheetContent: { padding: 20, paddingBottom: 48, gap: 4 },
  title: { color: '#FFFFFF', fontSize: 20, fontWeight: '500' },
  caption: { color: '#B9BED6', fontSize: 13 },
  group: { marginTop: 16, gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: '#3A3F55',
  },
  chipText: { color: '#FFFFFF', fontSize: 14 },
});
