import { serve } from './serve.js';

try {
  const { stop } = await serve(process.env);
  await new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await stop();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
