// Runs before the first paint, so that a dark page never starts white. The app takes over once it has loaded.
{
    const choice = localStorage.getItem('theme');
    const isDark = choice === 'dark' || (choice !== 'light' && matchMedia('(prefers-color-scheme: dark)').matches);
    document.documentElement.classList.toggle('dark', isDark);
}
