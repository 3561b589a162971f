:root {
  color-scheme: light dark;
  --page: light-dark(#f4eee3, #0a1936);
  --card: light-dark(#fff, #122c52);
  --heading: light-dark(#0c2547, #fff);
  --body: light-dark(#1f3354, #cdd7e5);
  --accent: light-dark(#0e6b93, #8fdcf5);
}
body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0.5rem 1rem 2.5rem;
  background: var(--page);
  color: var(--body);
  font:
    1rem/1.65 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 1.125rem;
}
header a {
  padding: 0.75rem;
}
strong,
h1,
h2 {
  color: var(--heading);
  line-height: 1.4;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--accent);
  font-weight: 600;
}
section {
  display: flow-root;
  margin: 0.875rem 0;
  padding: 0.25rem 1.25rem;
  border-radius: 1.5rem;
  background: var(--card);
}
.g_id_signin,
form {
  margin-bottom: 1.25rem;
}
input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 3rem;
  margin-top: 0.5rem;
  padding: 0 1rem;
  font: inherit;
}
input {
  border: 1px solid #6d849e;
  border-radius: 0.75rem;
}
button {
  border: 0;
  border-radius: 1.5rem;
  background: #b3261e;
  color: #fff;
  font-weight: 600;
}
