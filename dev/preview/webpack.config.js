const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectRoot = path.resolve(__dirname, '../..');

/** Packages that ship JSX or worklets and therefore need the app's Babel transforms. */
const UNTRANSPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-sortables',
  'react-native-toast-message',
  'react-native-worklets',
];

module.exports = (_environment, {mode = 'development'}) => ({
  mode,
  context: projectRoot,
  entry: './dev/preview/index.tsx',
  output: {path: path.join(projectRoot, 'build/preview'), clean: true},
  devtool: mode === 'development' && 'eval',
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  stats: 'errors-warnings',
  performance: false,
  // react-native-sortables probes for optional haptics packages with require().
  ignoreWarnings: [{module: /react-native-sortables/}],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.ts', '.tsx', '.js'],
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        include: ['src', 'dev', 'translations', 'content']
          .concat(UNTRANSPILED_PACKAGES.map(name => `node_modules/${name}`))
          .map(directory => path.join(projectRoot, directory)),
        loader: 'babel-loader',
        options: {
          configFile: false,
          // css-interop is CommonJS, so Babel must add its helpers with require(), not import.
          sourceType: 'unambiguous',
          presets: [
            ['module:@react-native/babel-preset', {disableImportExportTransform: true}],
            'nativewind/babel',
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {loader: 'postcss-loader', options: {postcssOptions: {plugins: ['tailwindcss']}}},
        ],
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: path.join(__dirname, 'index.html')}),
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      'process.env.JEST_WORKER_ID': undefined,
      global: 'globalThis',
    }),
  ],
  devServer: {host: '127.0.0.1', port: 3000, hot: false, static: false, client: {overlay: false}},
});
