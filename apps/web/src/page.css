@import './fonts.css';

/* The theme's colours are repeated here because the page is painted before any script runs. */
:root {
  --background: #fafafa;
  --primary: #006b7a;
  --scrollbar: #c3c7cf;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1a2e;
    --primary: #00d9ff;
    --scrollbar: #4a527a;
  }
}

html,
body,
#root {
  height: 100%;
}

html {
  background: var(--background);
  /* Pulling down refreshes the list, not the page. */
  overscroll-behavior-y: none;
  scrollbar-color: var(--scrollbar) transparent;
  -webkit-font-smoothing: antialiased;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* Text fields show focus on their own frame; dialogs take it only to trap the keyboard. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}
