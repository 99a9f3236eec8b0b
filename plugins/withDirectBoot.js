const { withMainActivity, withMainApplication, withPlugins } = require('expo/config-plugins');

const insertGeneratedCode = require('./insertGeneratedCode');

const openDeferredBlock = insertGeneratedCode({
  tag: 'direct-boot-open',
  anchor: /loadReactNative\(this\)/,
  offset: 0,
  code: '    app.dosewren.alarms.DirectBoot.deferUntilUnlocked(this) {',
});
const closeDeferredBlock = insertGeneratedCode({
  tag: 'direct-boot-close',
  anchor: /ApplicationLifecycleDispatcher\.onApplicationCreate\(this\)/,
  offset: 1,
  code: '    }',
});
const runDeferredStartup = insertGeneratedCode({
  tag: 'direct-boot-run',
  anchor: /override fun onCreate\(/,
  offset: 1,
  code: '    app.dosewren.alarms.DirectBoot.runDeferredStartup()',
});

/** Defers React Native's startup until the first unlock, so that an alarm can ring before it. */
module.exports = function withDirectBoot(config) {
  return withPlugins(config, [
    [withMainApplication, openDeferredBlock],
    [withMainApplication, closeDeferredBlock],
    [withMainActivity, runDeferredStartup],
  ]);
};
