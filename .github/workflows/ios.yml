name: iOS build

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
    paths: ['ios/**', 'patches/**', 'Gemfile', 'package-lock.json']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci

      - name: Write the Firebase configuration
        if: github.event_name != 'pull_request'
        env:
          GOOGLE_SERVICE_INFO_PLIST: ${{ secrets.GOOGLE_SERVICE_INFO_PLIST }}
        run: |
          if [[ -n "$GOOGLE_SERVICE_INFO_PLIST" ]]; then
            printf '%s' "$GOOGLE_SERVICE_INFO_PLIST" >ios/GoogleService-Info.plist
          fi

      - run: bundle exec pod install
        working-directory: ios

      - name: Build an unsigned archive
        env:
          SOURCEMAP_FILE: ${{ github.workspace }}/out/ios/main.jsbundle.map
        run: |
          mkdir -p out/ios
          xcodebuild archive -workspace ios/Rokad.xcworkspace -scheme Rokad \
            -configuration Release -destination 'generic/platform=iOS' \
            -archivePath out/ios/Rokad.xcarchive CODE_SIGNING_ALLOWED=NO
          # An uploaded directory would lose its executable permissions.
          tar -czf out/rokad-ios.tar.gz -C out/ios .

      - uses: actions/upload-artifact@v4
        with:
          name: rokad-ios
          if-no-files-found: error
          path: out/rokad-ios.tar.gz
