import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The cells that are known to stand in order, and the index of each. */
const placed = new WeakMap<Element, number>();

function place(cell: HTMLElement, index: number) {
  placed.set(cell, index);
  const cells = [...cell.parentElement!.children].filter((other) => placed.has(other));
  const earlier = cells.filter((other) => placed.get(other)! < index);
  if (cells[earlier.length] === cell) return;

  const focused = cell.querySelector<HTMLElement>(':focus');
  if (earlier.length > 0) earlier.at(-1)?.after(cell);
  else cell.parentElement?.prepend(cell);
  focused?.focus({ preventScroll: true });
}

/**
 * FlashList reuses a cell without moving it in the document, whose order the Tab key and screen
 * readers follow. They would skip rows, and leave the list after a screenful.
 */
export function ListCell({
  index,
  ref,
  ...props
}: ViewProps & { index: number; ref: Ref<unknown> }) {
  const cell = useRef<HTMLElement>(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const element = cell.current!;
    place(element, index);
    return () => void placed.delete(element);
  }, [index]);
  const withRef: object = { ref: cell };
  return <View {...props} {...withRef} />;
}
