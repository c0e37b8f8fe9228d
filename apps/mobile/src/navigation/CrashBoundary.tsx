import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { currentText } from '@/i18n';
import { EmptyState } from '@/shared/components';
import { syncAfresh } from '@/store';

/** Catches a screen that fails to draw. A damaged cache is one cause, so reloading fetches everything again. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  reload = (): void => {
    void syncAfresh().then(() => this.setState({ hasCrashed: false }));
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const { crash } = currentText().common;
    return (
      <View style={styles.centre}>
        <EmptyState
          icon="construct-outline"
          title={crash.title}
          body={crash.body}
          action={{ label: crash.action, onPress: this.reload }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
});
