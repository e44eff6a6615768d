:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f5f5f7;
  --border: #dcdce1;
  --text: #0b0b0c;
  --text-secondary: #5c5c64;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #131315;
    --border: #2c2c31;
    --text: #f7f7f8;
    --text-secondary: #a4a4ac;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 2rem 1rem 4rem;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

body:lang(ja) {
  font-size: 1rem;
  line-height: 1.8;
  line-break: strict;
}

h1 {
  margin: 0;
  font-size: 1.75rem;
}

h2 {
  margin: 2.5rem 0 0;
  padding-top: 1.5rem;
  border-top: 1px solid var(--border);
  font-size: 1.25rem;
}

header p {
  margin-top: 0;
  color: var(--text-secondary);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

nav a {
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 2.75rem;
  text-decoration: none;
}

ol,
ul {
  padding-left: 1.5rem;
}

li {
  margin: 0.5rem 0;
}

/* A label that the app shows, word for word. */
samp {
  font: inherit;
  font-weight: 650;
}

svg {
  display: block;
  width: 100%;
  max-height: 10rem;
  margin-top: 1rem;
  border-radius: 1rem;
  background: var(--surface);
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
