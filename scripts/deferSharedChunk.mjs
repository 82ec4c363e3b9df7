// Expo has the page load the code that lazy screens share before the app starts, though This Week
// needs none of it. This moves it to just before the first lazy screen.
import { readFileSync, writeFileSync } from 'node:fs';

const PAGE = `${process.argv[2]}/index.html`;
const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>(.*)<\/body>/s;

const getLoader = (shared) => `<script type="module">
  const load = __loadBundleAsync;
  __loadBundleAsync = (path) => load('${shared}').then(() => load(path));
</script>`;

writeFileSync(
  PAGE,
  readFileSync(PAGE, 'utf8').replace(
    SHARED_SCRIPT,
    (_script, shared, rest) => `${rest}${getLoader(shared)}</body>`
  )
);
