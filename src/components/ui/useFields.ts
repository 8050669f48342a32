import { useEffect, useState } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { selectText } from './selectText';

export type Fields = {
  refFor: (name: string) => (field: TextInput | null) => void;
  get: (name: string) => TextInput | null | undefined;
  /** Moves the focus to a field and selects its text, so that typing replaces it. */
  enter: (name: string, text: string) => void;
};

function createFields(): Fields {
  const fields = new Map<string, TextInput | null>();
  const refs: Record<string, ReturnType<Fields['refFor']>> = {};
  return {
    refFor: (name) => (refs[name] ??= (field) => void fields.set(name, field)),
    get: (name) => fields.get(name),
    enter: (name, text) => {
      const field = fields.get(name);
      field?.focus();
      if (field) selectText(field, text);
    }
  };
}

/** A form's text fields, by name. */
export function useFields(): Fields {
  useEffect(() => {
    // Back hides Android's keyboard but leaves the focus, and a focused field cannot be entered.
    if (Platform.OS !== 'android') return undefined;
    const listener = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => listener.remove();
  }, []);
  return useState(createFields)[0];
}
