import {useCallback, useMemo, useState} from 'react';
import {STANDARD_INSURER_WORDING} from '../../content/checklists/insurance';
import {
  toInsurerFormDraft,
  type InsurerFormDetails,
  type InsurerItemDraft,
  type InsurerItemText,
} from '../../domain/insurerForms/insurerForm';
import {
  applyItemEdit,
  type ItemEdit,
} from '../../domain/insurerForms/itemEdits';
import type {PastedChecklist} from '../../domain/insurerForms/parsePastedChecklist';
import type {InsurerForm} from '../../domain/records/checklist';
import {useDevice} from '../../helpers/services';

interface EditorState {
  details: InsurerFormDetails;
  items: InsurerItemDraft[];
  unusedLines: string[];
  /** The state that undo restores. Absent until the first change. */
  previous?: EditorState;
}

/** Each function keeps its identity between renders. */
interface EditorActions {
  createItem: (text: Partial<InsurerItemText>) => InsurerItemDraft;
  submitDetails: (details: InsurerFormDetails, pasted: PastedChecklist) => void;
  editItem: (edit: ItemEdit) => void;
  addUnusedLine: (line: string) => void;
  undoChange: () => void;
}

export type FormEditor = EditorState & EditorActions;

const createInitialState = (form: InsurerForm | undefined): EditorState => {
  const {items, ...details} = form
    ? toInsurerFormDraft(form)
    : {...STANDARD_INSURER_WORDING, insurerName: '', name: '', items: []};
  return {details, items, unusedLines: []};
};

export const useFormEditor = (form: InsurerForm | undefined): FormEditor => {
  const {ids} = useDevice();
  const [state, setState] = useState(() => createInitialState(form));

  const applyChange = useCallback(
    (getChange: (current: EditorState) => Partial<EditorState>): void =>
      setState(current => ({
        ...current,
        ...getChange(current),
        previous: current,
      })),
    [],
  );

  const actions = useMemo((): EditorActions => {
    const createItem: EditorActions['createItem'] = ({
      section = '',
      number = '',
      title = '',
    }) => ({id: ids.createId(), section, number, title, appliesTo: []});
    return {
      createItem,
      submitDetails: (details, pasted) => {
        const pastedItems = pasted.items.map(createItem);
        applyChange(({items, unusedLines}) => ({
          details,
          items: [...items, ...pastedItems],
          unusedLines: [...new Set([...unusedLines, ...pasted.unusedLines])],
        }));
      },
      editItem: edit =>
        applyChange(({items}) => ({items: applyItemEdit(items, edit)})),
      addUnusedLine: line => {
        const item = createItem({title: line});
        applyChange(({items, unusedLines}) => ({
          items: [
            ...items,
            {...item, section: items[items.length - 1]?.section ?? ''},
          ],
          unusedLines: unusedLines.filter(other => other !== line),
        }));
      },
      undoChange: () => setState(current => current.previous ?? current),
    };
  }, [applyChange, ids]);

  return {...state, ...actions};
};
