// The installed `running-route-crew` command.
import envPaths from 'env-paths';

const [subcommand] = process.argv.slice(2);
const usesSamples = process.argv.includes('--sample');

// The install folder may be read-only, and an upgrade replaces it.
process.env.DATA_DIR ||= `${envPaths('running-route-crew', { suffix: '' }).data}/${usesSamples ? 'sample' : 'live'}`;

if (subcommand === '--help') {
  console.log(`running-route-crew              Serve the API and the web app. Settings come from the environment.
running-route-crew --sample     The same, with sample content in a folder of its own.
running-route-crew operator …   Manage stations, staff, accounts and reports.
running-route-crew backup FILE  Write the database and the photos to one file.
running-route-crew restore FILE Load such a file into an empty database.

Data is kept in ${process.env.DATA_DIR} (DATA_DIR).`);
} else if (subcommand === 'operator') {
  process.argv.splice(2, 1);
  await import('./operator/index.ts');
} else if (subcommand === 'backup' || subcommand === 'restore') {
  await import('./backup.ts');
} else {
  await import('./index.ts');
}
