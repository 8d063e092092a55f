name: Android

# This is the only compiler that the native side has, so it sees every change.
on: [push, pull_request, workflow_dispatch]

permissions:
  contents: read

jobs:
  apk:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      # Only a release is signed with the publisher's key, since an APK that bears it can read the owner's tokens.
      SIGNS: ${{ secrets.ANDROID_KEYSTORE_BASE64 != '' && (github.event_name == 'workflow_dispatch' || startsWith(github.ref, 'refs/tags/v')) }}
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npm run prebuild

      - name: Build
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a,armeabi-v7a

      # Without this step the APK carries the debug key of Expo's template, which anyone can sign with.
      - name: Sign with the publisher's key
        if: env.SIGNS == 'true'
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          base64 --decode <<< "$KEYSTORE" > "$RUNNER_TEMP/release.keystore"
          apksigner=$(find "$ANDROID_HOME/build-tools" -name apksigner | sort -V | tail -n 1)
          "$apksigner" sign --ks "$RUNNER_TEMP/release.keystore" --ks-pass env:KEYSTORE_PASSWORD \
            android/app/build/outputs/apk/release/app-release.apk

      - uses: actions/upload-artifact@v4
        with:
          name: ${{ env.SIGNS == 'true' && 'dashboard-widget-apk' || 'dashboard-widget-apk-debug-key' }}
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
