export interface Message {
  id: string;
  defaultMessage: string;
}

/** Turns English ICU strings into react-intl descriptors with `prefix.key` ids. */
export const createMessages = <TKey extends string>(
  prefix: string,
  textByKey: Record<TKey, string>,
): Record<TKey, Message> => {
  const messages = {} as Record<TKey, Message>;
  for (const key in textByKey) {
    messages[key] = {id: `${prefix}.${key}`, defaultMessage: textByKey[key]};
  }
  return messages;
};
