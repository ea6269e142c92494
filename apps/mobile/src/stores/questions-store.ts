import type { Question } from "@dfs/core/api/questions";
import { create } from "zustand";
import { api, onAppConnected, onAppEvent } from "./app-store";

export const useQuestions = create<{ questions: Question[] }>(() => ({ questions: [] }));

onAppConnected(async () => useQuestions.setState({ questions: await api().questions.list() }));
onAppEvent("questions", ({ questions }) => useQuestions.setState({ questions }));
