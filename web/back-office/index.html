<!doctype html>
<html lang="en">
  <title>Cornerpost</title>
</html>
