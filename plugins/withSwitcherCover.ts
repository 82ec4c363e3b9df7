import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withMainActivity
} from 'expo/config-plugins';

// The window's colour is the theme's ground. Expo's scene delegate forwards both events here.
const SWIFT = `  private lazy var switcherCover = UIView()

  public override func applicationWillResignActive(_ application: UIApplication) {
    super.applicationWillResignActive(application)
    guard let window else { return }
    switcherCover.backgroundColor = window.backgroundColor ?? .darkGray
    switcherCover.frame = window.bounds
    switcherCover.autoresizingMask = [.flexibleWidth, .flexibleHeight]
    window.addSubview(switcherCover)
  }

  public override func applicationDidBecomeActive(_ application: UIApplication) {
    super.applicationDidBecomeActive(application)
    switcherCover.removeFromSuperview()
  }`;

// Before Android 13 there is only the secure flag, which bars screenshots: it is set only while away.
const KOTLIN = `  override fun onResume() {
    super.onResume()
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
  }

  override fun onPause() {
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.TIRAMISU) {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
    super.onPause()
  }`;

/** Throws if the template has no such class. */
const addToClass = (src: string, anchor: RegExp, newSrc: string): string =>
  CodeGenerator.mergeContents({
    src,
    newSrc,
    anchor,
    tag: 'switcher-cover',
    offset: 1,
    comment: '  //'
  }).contents;

/** Keeps writing and photos out of the app switcher, and leaves screenshots working. */
const withSwitcherCover: ConfigPlugin = (base) => {
  const onIos = withAppDelegate(base, (config) => {
    config.modResults.contents = addToClass(
      config.modResults.contents,
      /^class AppDelegate:/,
      SWIFT
    );
    return config;
  });

  return withMainActivity(onIos, (config) => {
    config.modResults.contents = addToClass(
      config.modResults.contents,
      /: ReactActivity\(\) \{/,
      KOTLIN
    );
    return config;
  });
};

export default withSwitcherCover;
