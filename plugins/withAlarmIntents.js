const { withAppDelegate } = require('expo/config-plugins');

const insertGeneratedCode = require('./insertGeneratedCode');

const registerAlarmIntents = insertGeneratedCode({
  tag: 'alarm-intents',
  anchor: /let delegate = ReactNativeDelegate\(\)/,
  offset: 0,
  code: '    registerAlarmIntents()',
});

/** Passes the App Intents in targets/widget/_shared to the dose-alarms pod before it schedules an alarm. */
module.exports = function withAlarmIntents(config) {
  return withAppDelegate(config, registerAlarmIntents);
};
