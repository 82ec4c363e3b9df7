import { serveFolder } from './staticServer';

// A browser keeps one diary for each address, so a busy port is an error and never a silent move.
const port = Number(process.env.PORT ?? 8081);

serveFolder('dist', port).then(
  ({ url }) => console.log(`\nLucky Diary is at ${url}`),
  (error: Error) => {
    console.error(`Could not serve on port ${port} (${error.message}). Set PORT to use another.`);
    process.exitCode = 1;
  }
);
