#!/usr/bin/env bash
# Compiles the Kotlin in modules/*/android/**/core, which imports nothing from Android, and runs its tests on the
# JVM. Needs kotlinc and java on PATH, and the jars below in JAR_DIRECTORY (Debian: libgoogle-gson-java, junit4).
set -euo pipefail
cd "$(dirname "$0")/.."

jar_directory=${JAR_DIRECTORY:-/usr/share/java}
kotlin_directory=$(dirname "$(readlink -f "$(command -v kotlinc)")")/..
coroutines_jar=$(find "$kotlin_directory" -name kotlinx-coroutines-core-jvm.jar -print -quit)
classpath=$coroutines_jar:$jar_directory/gson.jar:$jar_directory/junit4.jar:$jar_directory/hamcrest.jar
test_jar=.cache/kotlin-tests.jar

# 2.1 is the Kotlin version of React Native's Gradle build.
find modules -path '*/core/*.kt' -exec kotlinc -Werror -language-version 2.1 -api-version 2.1 \
  -classpath "$classpath" -include-runtime -d "$test_jar" {} +
find modules -path '*/core/*Test.kt' | sed 's|.*/src/test/java/||; s|\.kt$||; s|/|.|g' |
  xargs java -classpath "$test_jar:$classpath" org.junit.runner.JUnitCore
