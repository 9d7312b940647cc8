import { runCommand } from '../src/runCommand';
import { createDemoAccount, DEMO_CREDENTIALS } from './demoAccount';
import { openDevDatabase } from './localDatabase';

await runCommand(async () => {
  const database = await openDevDatabase();
  await createDemoAccount(database);
  await database.$client.end();
  console.log(
    `Demo account created.\nE-mail: ${DEMO_CREDENTIALS.email}\nPassword: ${DEMO_CREDENTIALS.password}`,
  );
});
