name: Android build

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
    paths: ['android/**', 'patches/**', 'package-lock.json']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      - name: Write the keystore and the Firebase configuration
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.ROKAD_KEYSTORE_BASE64 }}
          GOOGLE_SERVICES_JSON: ${{ secrets.GOOGLE_SERVICES_JSON }}
        run: |
          if [[ -n "$KEYSTORE_BASE64" ]]; then
            base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
            echo "ROKAD_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
          fi
          if [[ -n "$GOOGLE_SERVICES_JSON" ]]; then
            printf '%s' "$GOOGLE_SERVICES_JSON" >android/app/google-services.json
          fi

      - name: Build the APK and the app bundle
        working-directory: android
        env:
          ROKAD_KEYSTORE_PASSWORD: ${{ secrets.ROKAD_KEYSTORE_PASSWORD }}
          ROKAD_KEY_ALIAS: ${{ secrets.ROKAD_KEY_ALIAS }}
          ROKAD_KEY_PASSWORD: ${{ secrets.ROKAD_KEY_PASSWORD }}
        run: ./gradlew :app:assembleRelease :app:bundleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - uses: actions/upload-artifact@v4
        with:
          name: rokad-android
          if-no-files-found: error
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/bundle/release/*.aab
            android/app/build/generated/sourcemaps/react/release/*.map
