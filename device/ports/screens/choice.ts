export interface ChoiceOption<TValue extends string = string> {
  value: TValue;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface ChoiceRequest<TValue extends string = string> {
  title: string;
  message?: string;
  options: ChoiceOption<TValue>[];
  cancelLabel?: string;
}

export interface ChoiceSheetParams extends ChoiceRequest {
  /** Called after the sheet closes, with undefined when it was dismissed. */
  onResult: (optionIndex: number | undefined) => void;
}
