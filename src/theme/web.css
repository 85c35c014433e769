/* Page-level rules for the web build. Screens scroll inside #root. */
html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: rgb(var(--color-background));
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

input {
  text-overflow: ellipsis;
}

:focus-visible {
  outline: 2px solid rgb(var(--color-rule-text));
  outline-offset: 2px;
}

/* A text field shows focus on its container's border. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
