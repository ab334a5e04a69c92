import { serve } from './serve.js';

const SHUTDOWN_TIMEOUT_MS = 45_000;

const printError = (error) => console.error(error.message);

const abortShutdown = () => {
  console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
};

try {
  const { url, context, stop } = await serve(process.env);
  // Logged at every LOG_LEVEL, since the port is otherwise unknown when PORT is 0.
  context.log.child({}, { level: 'info' }).info(`Ready and listening at ${url}`);
  // Not fatal: the API must start during an SMTP outage, and mail stays queued.
  context.mailer.verifyConnection().catch(printError);
  await new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS).unref();
  await stop();
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
