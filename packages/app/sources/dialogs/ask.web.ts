import { type Question, useDialogStore } from './dialogStore';

export function ask(question: Question): Promise<boolean> {
    return new Promise((resolve) => {
        function answer(isConfirmed: boolean): void {
            useDialogStore.setState(({ questions }) => ({
                questions: questions.filter((open) => open.answer !== answer),
            }));
            resolve(isConfirmed);
        }
        useDialogStore.setState(({ questions }) => ({ questions: [...questions, { ...question, answer }] }));
    });
}
