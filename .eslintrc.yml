# Read only by import/no-unused-modules, which lists files through ESLint's legacy API.
root: true
