/*
 * The browser's stack navigator hides a covered screen with `display: none`. Its list then measures
 * every row as 0 high and mounts all of them. Android keeps the layout, and so does this rule.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser keeps a text at least as wide as its longest word. Android breaks the word instead. */
[dir='auto'] {
  min-width: 0;
}
