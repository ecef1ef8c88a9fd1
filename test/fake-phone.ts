import type { Alarm } from '../src/domain/reminders/alarms';
import type { Phone } from '../src/ports/phone';

export type FakePhone = ReturnType<typeof fakePhone>;

function emitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone whose owner's answers are set in `state`, where the app's requests also end up. */
export function fakePhone() {
  const state = {
    permission: 'unasked' as 'unasked' | 'allowed' | 'refused',
    answer: 'allowed' as 'allowed' | 'refused',
    pending: [] as readonly Alarm[],
    hasPasscode: true,
    isOwner: true,
    hidden: false,
  };
  const taps = emitter<string | null>();
  const switches = emitter<'left' | 'returned'>();
  const phone: Phone = {
    reminders: {
      isAllowed: async () => state.permission === 'allowed',
      async askPermission() {
        if (state.permission === 'unasked') state.permission = state.answer;
        return state.permission === 'allowed';
      },
      async openSystemSettings() {
        switches.emit('left');
        state.permission = state.answer;
        switches.emit('returned');
      },
      replaceAll: async (alarms) => void (state.pending = alarms),
      onTap: taps.subscribe,
    },
    deviceAuth: {
      hasPasscode: async () => state.hasPasscode,
      authenticate: async () => state.hasPasscode && state.isOwner,
    },
    appSwitcher: {
      setHidden: async (hidden) => void (state.hidden = hidden),
      subscribe: switches.subscribe,
    },
  };
  return {
    ...phone,
    state,
    stage: (changes: Partial<typeof state>) => void Object.assign(state, changes),
    tap: taps.emit,
    leave: () => switches.emit('left'),
    comeBack: () => switches.emit('returned'),
  };
}
