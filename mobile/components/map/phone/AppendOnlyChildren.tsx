import { Children, isValidElement, useState, type ReactNode } from "react";

/**
 * Renders `children` in the order of their first appearance, so a new one is always appended.
 * Each child must render exactly one native view.
 *
 * On Android, react-native-maps 1.27 overwrites the feature at the index of an insertion
 * (`MapView.safeAddFeature`), and the overwritten feature can then never be removed from the map.
 */
export function AppendOnlyChildren({ children }: { children: ReactNode }): ReactNode {
  const elements = Children.toArray(children).filter(isValidElement);
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));

  const [keys, setKeys] = useState([...elementsByKey.keys()]);
  const retainedKeys = keys.filter((key) => elementsByKey.has(key));
  const addedKeys = [...elementsByKey.keys()].filter((key) => !keys.includes(key));
  if (retainedKeys.length < keys.length || addedKeys.length > 0) {
    setKeys([...retainedKeys, ...addedKeys]);
  }
  return keys.map((key) => elementsByKey.get(key));
}
