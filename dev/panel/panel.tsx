import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { FakePhone } from '../../test/fake-phone';
import type { MovableClock } from '../movable-clock';
import type { StagedPurchases } from '../staged-purchases';
import { ClockSection } from './clock-section';
import { HistorySection } from './history-section';
import { colours } from './parts';
import { PhoneSection } from './phone-section';
import { PurchaseSection } from './purchase-section';

interface Props {
  clock: MovableClock;
  purchases: StagedPurchases;
  phone: FakePhone | null;
}

export function Panel({ clock, purchases, phone }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.dock}>
      {open && (
        <ScrollView style={styles.sheet} contentContainerStyle={styles.sections}>
          <ClockSection clock={clock} />
          <HistorySection />
          <PurchaseSection purchases={purchases} />
          {phone && <PhoneSection phone={phone} />}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Developer panel"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: '25%',
    right: 0,
    maxHeight: '70%',
    maxWidth: '100%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  sheet: { width: 304, borderRadius: 10, backgroundColor: colours.ground },
  sections: { padding: 12, gap: 14 },
  // Narrow enough to sit in the page's margin, where it covers none of the app's controls.
  handle: { width: 16, height: 56, alignItems: 'flex-end', justifyContent: 'center' },
  grip: {
    width: 6,
    height: 40,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: '#7C879C',
  },
});
