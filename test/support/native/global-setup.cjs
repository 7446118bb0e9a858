const { fork } = require('node:child_process');

/** Starts the sample server in a process of its own, which stops when Jest exits. */
module.exports = async function startSampleServer() {
  const child = fork(require.resolve('./sample-server-process.ts'), { execArgv: ['--import=tsx'] });
  const sample = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The sample server did not start')));
  });
  process.env.SAMPLE_SERVER = JSON.stringify(sample);
  child.unref();
  child.channel.unref();
};
