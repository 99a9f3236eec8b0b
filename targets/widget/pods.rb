# The path is relative to ios/Podfile and must equal the one that Expo's autolinking gives the app target.
pod 'DoseAlarmsCore', path: '../modules/dose-alarms/ios/Core'
