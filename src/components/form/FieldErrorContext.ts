import { createContext } from 'react';
import type { View } from 'react-native';

/** The mounted error messages inside a `FormScrollView`. */
export const FieldErrorContext = createContext<Set<View> | null>(null);
