import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { goBack } from './go-back';
import { Column, Line } from './layout';
import { PageHeading } from './page-heading';
import { Text } from './text';
import { COLUMN_WIDTH, makeStyles, PAGE_MARGIN } from './theme';

interface FrameProps {
  /** Gives the screen a back arrow; a deep link goes back to this. A tab has none. */
  parent?: Href;
  /** Stands in the top bar, between the arrow and the actions. */
  bar?: ReactNode;
  actions?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The page and its top bar, for a screen that brings its own list. Most want `Screen`. */
export function ScreenFrame({ parent, bar, actions, footer, children }: FrameProps) {
  const styles = useScreenStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // Under a tab, the tab bar keeps clear of the home bar.
  const safeArea = {
    paddingTop: top,
    paddingRight: right,
    paddingLeft: left,
    paddingBottom: parent ? bottom : 0,
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Line gap={0} style={[styles.bar, !parent && styles.barWithoutArrow]}>
          {parent && <IconButton label="Back" icon={ChevronLeft} onPress={() => goBack(parent)} />}
          <Column fill>{bar}</Column>
          {actions}
        </Line>
        {children}
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TitleProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
}

export function ScreenTitle({ title, eyebrow, subtitle }: TitleProps) {
  return (
    <Column gap={4}>
      {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
      <PageHeading>{title}</PageHeading>
      {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
    </Column>
  );
}

/** A scrolling page under a large title. */
export function Screen({ title, eyebrow, subtitle, children, ...frame }: FrameProps & TitleProps) {
  const styles = useScreenStyles();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        // So that a keyboard can scroll a page that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.spaced]}
      >
        <ScreenTitle title={title} eyebrow={eyebrow} subtitle={subtitle} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const useScreenStyles = makeStyles(({ colours }) => {
  const centred = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;
  return {
    page: { flex: 1, backgroundColor: colours.page },
    bar: { ...centred, paddingTop: 8, paddingHorizontal: 8 },
    barWithoutArrow: { minHeight: 28, paddingLeft: PAGE_MARGIN },
    column: { ...centred, paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: 32 },
    listColumn: { ...centred, flex: 1 },
    spaced: { gap: 12 },
    footer: { ...centred, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12 },
  };
});
