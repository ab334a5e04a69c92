// Preloaded into a server process, to answer any IPC message with its peak resident kilobytes.
process.on('message', () => process.send(process.resourceUsage().maxRSS));
