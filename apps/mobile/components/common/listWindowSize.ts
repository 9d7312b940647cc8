/** In screen heights. Each mounted row adds to the cost of an edit, so this is below the default of 21. */
export const LIST_WINDOW_SIZE = 7;
