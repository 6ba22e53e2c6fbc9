import { type ComponentType, createContext } from 'react';
import type { TextInputProps } from 'react-native';

/** A phone's sheet rises above the keyboard only for its own kind of input, which it offers to fields here. */
export const SheetInputContext = createContext<ComponentType<TextInputProps> | null>(null);
