/** A tap or click also takes the focus, and should leave no ring. */
export const isFocusVisible = (event) => event.target.matches(':focus-visible');
