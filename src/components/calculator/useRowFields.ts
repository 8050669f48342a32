import { useMemo } from 'react';
import type { Section } from '../../data/types';
import { useDraftStore } from '../../hooks/useDraft';
import type { KeptInView } from '../../hooks/useKeptInView';
import { onShow } from '../../lib/draft/draft';
import { fieldTextOf } from '../../lib/draft/entering';
import { useFields, type Fields } from '../ui/useFields';

export const LABEL_FIELD = 'label';

export type RowFields = Pick<Fields, 'refFor' | 'get'> & {
  reveal: (name: string) => void;
  enter: (section: Section) => void;
  /** Goes on to the next row, or from the last to the label. */
  enterAfter: (section: Section) => void;
};

/** The way through the Calculator's fields. */
export function useRowFields(view: KeptInView): RowFields {
  const store = useDraftStore();
  const fields = useFields();
  return useMemo(() => {
    const reveal = (name: string): void => view.reveal(fields.get(name));
    const enter = (section: Section): void => {
      fields.enter(section.id, fieldTextOf(store.getState(), section));
      // A field that had the focus already gets no focus event.
      reveal(section.id);
    };
    const enterAfter = (section: Section): void => {
      const { sections } = onShow(store.getState());
      const next = sections[sections.indexOf(section) + 1];
      if (next) enter(next);
      else fields.enter(LABEL_FIELD, store.getState().label);
    };
    return { refFor: fields.refFor, get: fields.get, reveal, enter, enterAfter };
  }, [fields, store, view]);
}
