import { useMutation, useQuery } from '@tanstack/react-query';

const requestJson = async (path, options) => {
  const response = await fetch(`/api/${path}`, options);
  if (!response.ok) {
    throw new Error(`/api/${path} returned status ${response.status}`);
  }
  return response.json();
};

const usePanelQuery = path => useQuery({ queryKey: [path], queryFn: () => requestJson(path) });

const usePanelMutation = path =>
  useMutation({
    mutationFn: body =>
      requestJson(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
  });

export { usePanelMutation, usePanelQuery };
